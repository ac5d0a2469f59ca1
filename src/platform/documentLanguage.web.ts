/** Selects the screen reader's voice and the spelling dictionary. */
export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
