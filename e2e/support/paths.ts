import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const buildDirectory = path.join(ROOT_DIRECTORY, 'e2e/.cache');

export const BUILD = {
  directory: buildDirectory,
  devServer: path.join(buildDirectory, 'dev-server'),
  productionServer: path.join(buildDirectory, 'calendula'),
  memoryApi: path.join(buildDirectory, 'memory-api'),
  mailbox: path.join(buildDirectory, 'mailbox'),
  // Expo exports only into its own project.
  app: path.join(ROOT_DIRECTORY, 'frontend/dev/dist'),
  portal: path.join(buildDirectory, 'portal'),
};
