// Enhancements of the list page. Every action also works without this script.
const players = [...document.querySelectorAll('audio')];
const rowCheckboxes = [...document.querySelectorAll('input[form="bulk"]')];
const pageCheckbox = document.querySelector('#select-all');
const speciesNames = [...document.querySelectorAll('#species option')].map(({ value }) =>
  value.toLowerCase(),
);

function playFromSeekLink(event) {
  event.preventDefault();
  const player = event.currentTarget.closest('article').querySelector('audio');
  player.currentTime = Number(event.currentTarget.dataset.startSec);
  player.play();
}

function pauseOtherPlayers({ currentTarget }) {
  players.filter((player) => player !== currentTarget).forEach((player) => player.pause());
}

function updateSelectionCount() {
  const selectedCount = rowCheckboxes.filter(({ checked }) => checked).length;
  pageCheckbox.checked = selectedCount === rowCheckboxes.length;
  pageCheckbox.indeterminate = selectedCount > 0 && !pageCheckbox.checked;
  document.querySelector('#selection-count').value =
    selectedCount > 0 ? `${selectedCount} selected` : '';
}

function togglePageSelection() {
  for (const checkbox of rowCheckboxes) {
    checkbox.checked = pageCheckbox.checked;
  }
  updateSelectionCount();
}

function validateSpeciesName({ currentTarget: input }) {
  const name = input.value.trim().toLowerCase();
  const isValid = name === '' || speciesNames.includes(name);
  input.setCustomValidity(isValid ? '' : 'Pick a species from the list.');
}

function addListeners(selector, eventType, listener) {
  for (const element of document.querySelectorAll(selector)) {
    element.addEventListener(eventType, listener);
  }
}

addListeners('[data-start-sec]', 'click', playFromSeekLink);
addListeners('audio', 'play', pauseOtherPlayers);
addListeners('input[form="bulk"]', 'change', updateSelectionCount);
addListeners('#select-all', 'change', togglePageSelection);
addListeners('input[name="species"]', 'input', validateSpeciesName);
