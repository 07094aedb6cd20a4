/** The name of a file in assets/illustrations, without its extension. */
export type PictureId = string;
