import type { components } from './schema.gen';

export type { paths as ApiPaths } from './schema.gen';

/** A schema of the OpenAPI contract by name, such as `Schema<'Entry'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
