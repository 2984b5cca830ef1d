/* global document */
/** Connects the form beside the phone to `window.preview` inside it. */
const phone = document.querySelector('iframe');
const form = document.querySelector('form');

const getPreview = () => phone.contentWindow.preview;

const showSettings = () => {
  const settings = getPreview().getSettings();
  const zoneIds = new Set([
    settings.timeZoneId,
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  form.timeZoneId.replaceChildren(
    ...[...zoneIds].map(id =>
      Object.assign(document.createElement('option'), { text: id }),
    ),
  );
  for (const [name, value] of Object.entries(settings)) {
    form.elements[name].value = value;
  }
};

phone.addEventListener('load', showSettings);
form.addEventListener('mouseenter', () => getPreview() && showSettings());
form.addEventListener('change', ({ target }) =>
  getPreview().setSetting(target.name, target.value),
);
for (const button of form.querySelectorAll('button')) {
  button.addEventListener('click', () => getPreview()[button.name]());
}
