import type { Walk } from '../visitor';

export const finderWalk: Walk = async ({ open }) => {
  await open();
};
