import type { TestProject } from 'vitest/node';
import { prepareEmbedded } from './engines';

export default async function setup(project: TestProject) {
  const { engine, stop } = await prepareEmbedded();
  project.provide('engine', engine);
  return stop;
}
