// The production app's config, with the browser preview added and its files found from dev/.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = '../mobile';

function resolveFilePath(_key, value) {
  const isFilePath = typeof value === 'string' && value.startsWith('./');
  return isFilePath ? path.posix.join(MOBILE_DIRECTORY, value) : value;
}

export default function createAppConfig({ projectRoot }) {
  const configText = readFileSync(path.join(projectRoot, MOBILE_DIRECTORY, 'app.json'), 'utf8');
  const { expo } = JSON.parse(configText, resolveFilePath);
  return { ...expo, platforms: [...expo.platforms, 'web'] };
}
