import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const projectPath = (path: string) => join(__dirname, '../..', path);

export const readText = (path: string) =>
  readFileSync(projectPath(path), 'utf8');

export const filesUnder = (folder: string) =>
  readdirSync(projectPath(folder), { recursive: true, encoding: 'utf8' });
