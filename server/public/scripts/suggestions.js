// Fills each picker's datalist from the server, so that no page lists thousands of users.
const DEBOUNCE_MS = 150;

async function loadSuggestions(input) {
  const query = input.value;
  const url = `${input.list.dataset.source}?${new URLSearchParams({ query })}`;
  const response = await fetch(url, { redirect: 'manual' });
  const suggestions = response.ok ? await response.json() : [];
  if (input.value !== query) return;
  input.list.replaceChildren(...suggestions.map((text) => new Option('', text)));
}

for (const input of document.querySelectorAll('input[list$="-suggestions"]')) {
  let timer;
  const scheduleLoad = () => {
    clearTimeout(timer);
    timer = setTimeout(() => loadSuggestions(input), DEBOUNCE_MS);
  };
  input.addEventListener('focus', scheduleLoad);
  input.addEventListener('input', scheduleLoad);
}
