import { useTranslation } from 'react-i18next';

/** Turns an identifier such as `survey_question_set` or `birthDate` into a capitalised phrase. */
function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z0-9])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getResource(action: string): string {
  return action.split('.')[0] ?? action;
}

/** Words an action that has no translation: `lab_result.sign_off` is "Lab result: sign off". */
function formatUnknownAction(action: string): string {
  return formatIdentifier(action.replaceAll('.', ': '));
}

/** Returns functions that word the trail's identifiers, including those that have no translation. */
export function useAuditWording() {
  const { t } = useTranslation('audit');
  return {
    describeAction: (action: string): string => t(`actions.${action}`, formatUnknownAction(action)),
    describeResource: (resource: string): string =>
      t(`resources.${resource}`, formatIdentifier(resource)),
    /** `resourceId` is an operation id, or a noun and an id. */
    describeView: (resourceId: string): string => {
      const [name = ''] = resourceId.split(' ');
      return t(`views.${name}`, formatIdentifier(name.replace(/^(get|list)(Participant)?/, '')));
    },
    describeField: (path: string[]): string =>
      path.map((key) => t(`fields.${key}`, formatIdentifier(key))).join(' › '),
  };
}
