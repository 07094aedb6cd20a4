import type { illustrations } from '@/assets/illustrations';

/** The name of a file in assets/illustrations, without its extension. */
export type PictureId = keyof typeof illustrations;
