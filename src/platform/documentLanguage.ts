/** A phone has no document; its screen reader uses the system's language. */
export function setDocumentLanguage(_language: string): void {}
