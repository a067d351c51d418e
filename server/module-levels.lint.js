import { dirname, resolve, sep } from 'node:path';

/** A module may import only the modules of an earlier level. */
const MODULE_LEVELS = [
  ['geocoding', 'health'],
  ['accounts'],
  ['images', 'sessions'],
  ['pets', 'realtime'],
  ['auth', 'notifications', 'vets'],
  ['articles', 'availability', 'reminders'],
  ['bookings', 'consultations', 'health-records', 'vet-search'],
  ['record-access', 'reviews'],
  ['posts'],
  [
    'blocks',
    'deletion',
    'export',
    'image-access',
    'jobs',
    'moderation',
    'notification-schedule',
    'schedule',
    'visit-summaries',
  ],
];

/** @type {(filePath: string) => string | undefined} */
function getModuleName(filePath) {
  return filePath.split(`${sep}src${sep}modules${sep}`)[1]?.split(sep)[0];
}

/** @type {(moduleName: string) => number} */
function getLevelIndex(moduleName) {
  const levelIndex = MODULE_LEVELS.findIndex((level) => level.includes(moduleName));
  if (levelIndex === -1) {
    throw new Error(`MODULE_LEVELS does not list the module ${moduleName}`);
  }
  return levelIndex;
}

/** @type {(context: { filename: string, report: (diagnostic: object) => void }) => object} */
function createVisitor(context) {
  const importer = getModuleName(context.filename);
  return {
    ImportDeclaration(node) {
      const imported = getModuleName(resolve(dirname(context.filename), node.source.value));
      if (
        importer &&
        imported &&
        imported !== importer &&
        getLevelIndex(imported) >= getLevelIndex(importer)
      ) {
        context.report({
          node,
          message: `${imported} is not at an earlier level than ${importer} in MODULE_LEVELS`,
        });
      }
    },
  };
}

export default { meta: { name: 'tailwell' }, rules: { 'module-levels': { create: createVisitor } } };
