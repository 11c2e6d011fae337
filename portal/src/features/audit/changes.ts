/** One value of an audit event. A side on which it does not exist is undefined. */
export interface FieldChange {
  path: string[];
  before?: string;
  after?: string;
}

/** A list's element is labelled by one of these, so that an insertion does not shift the others. */
const IDENTITY_KEYS = ['symptomId', 'questionId', 'key', 'id'];

type Field = [path: string[], text: string];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function listElementFields(element: unknown, index: number, path: string[]): Field[] {
  const entries = isObject(element) ? Object.entries(element) : [];
  const identity = entries.find(([key]) => IDENTITY_KEYS.includes(key));
  if (!identity || entries.length === 1) return listFields(element, [...path, String(index + 1)]);
  const others = Object.fromEntries(entries.filter((entry) => entry !== identity));
  return listFields(others, [...path, String(identity[1])]);
}

function listFields(value: unknown, path: string[] = []): Field[] {
  if (value === undefined || value === null || value === '') return [];
  if (Array.isArray(value)) {
    return value.some(isObject)
      ? value.flatMap((element, index) => listElementFields(element, index, path))
      : listFields(value.join(', '), path);
  }
  if (isObject(value)) {
    return Object.entries(value).flatMap(([key, child]) => listFields(child, [...path, key]));
  }
  return [[path, typeof value === 'string' ? value : JSON.stringify(value)]];
}

/** Pairs up the values of two JSON documents by path. */
export function listChanges(before: unknown, after: unknown): FieldChange[] {
  const changes = new Map<string, FieldChange>();
  for (const [side, document] of [
    ['after', after],
    ['before', before],
  ] as const) {
    for (const [path, text] of listFields(document)) {
      const key = JSON.stringify(path);
      changes.set(key, { ...changes.get(key), path, [side]: text });
    }
  }
  return [...changes.values()];
}
