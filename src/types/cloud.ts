export type Cloud = object
