/** The page itself names the fonts, and a browser redraws its text as they arrive. */
export default function useAreFontsReady() {
  return true;
}
