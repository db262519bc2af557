/** Lists measure their rows on the first render, so await this before it. */
export async function loadFonts(): Promise<void> {
  await Promise.allSettled([...document.fonts].map(font => font.load()));
}
