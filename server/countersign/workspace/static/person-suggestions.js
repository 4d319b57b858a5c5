// Fills the datalist of each person input while the user types. The inputs also work without it.

const DEBOUNCE_MILLISECONDS = 150;

async function loadSuggestions(input) {
  const searchText = input.value;
  const response = await fetch(
    `${input.dataset.suggestionsUrl}?${new URLSearchParams({ search: searchText })}`,
  );
  if (!response.ok || response.redirected) return;
  const references = await response.json();
  if (input.value === searchText) {
    input.list.replaceChildren(...references.map((reference) => new Option(reference)));
  }
}

for (const input of document.querySelectorAll('input[data-suggestions-url]')) {
  let timeoutId;
  input.addEventListener('input', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => loadSuggestions(input), DEBOUNCE_MILLISECONDS);
  });
}
