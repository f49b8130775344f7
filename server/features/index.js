import { existsSync, readdirSync } from 'node:fs';

const collectExports = async exportName => {
  const definitions = [];
  for (const directory of readdirSync(new URL('.', import.meta.url))) {
    const moduleUrl = new URL(`${directory}/${exportName}.js`, import.meta.url);
    if (existsSync(moduleUrl))
      definitions.push(...(await import(moduleUrl.href))[exportName]);
  }
  return definitions;
};

export const routes = await collectExports('routes');
export const jobs = await collectExports('jobs');
