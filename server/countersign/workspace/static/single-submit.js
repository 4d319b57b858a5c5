// A double click must not post twice: a balance adjustment, for one, would be applied twice.

// A download leaves the page in place, so the block has to end by itself.
const BLOCK_MILLISECONDS = 3000;

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (form.ariaBusy === 'true') {
    event.preventDefault();
    return;
  }
  form.ariaBusy = 'true';
  setTimeout(() => form.removeAttribute('aria-busy'), BLOCK_MILLISECONDS);
});
