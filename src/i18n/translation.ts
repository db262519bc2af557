/** The keys of an English resource, less the `_one` plural forms, which Thai does not have. */
export type Translation<Resource> = {
  [Key in keyof Resource as Key extends `${string}_one` ? never : Key]: Resource[Key] extends string
    ? string
    : Translation<Resource[Key]>;
};
