import type { TestProject } from 'vitest/node';
import { preparePostgres } from './engines';

export default async function setup(project: TestProject) {
  const { engine, stop } = await preparePostgres();
  project.provide('engine', engine);
  return stop;
}
