import type { Walk } from '../visitor';

export const shopWalk: Walk = async ({ open }) => {
  await open();
};
