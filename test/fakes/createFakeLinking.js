export function createFakeLinking({ unhandledSchemes = [] } = {}) {
  const openedUrls = [];
  return {
    async openUrl(url) {
      if (unhandledSchemes.includes(url.split(':')[0])) return false;
      openedUrls.push(url);
      return true;
    },

    openedUrls,
    /** `['whatsapp']` simulates a phone without WhatsApp. */
    setUnhandledSchemes(schemes) {
      unhandledSchemes = schemes;
    },
  };
}
