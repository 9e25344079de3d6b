/** The keys of `Messages` for a language with one plural form. */
type KoreanMessages<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : KoreanMessages<Messages[Key]>;
};

/** Pairs one area's texts. A key that one language lacks fails the type check. */
export function defineMessages<Messages>(
  en: Messages,
  ko: NoInfer<KoreanMessages<Messages>>,
): { en: Messages; ko: KoreanMessages<Messages> } {
  return { en, ko };
}
