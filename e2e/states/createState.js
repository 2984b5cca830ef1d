import { tapButton } from '../support/phone';

/** Each of `steps` is the name of a button to tap, or a function of `page`. */
export const createState = (phone, ...steps) => ({
  phone,
  open: async page => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : tapButton(page, step));
    }
  },
});

export const scrollToText = text => page =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

export const tapRadio = name => page =>
  page.getByRole('radio', { name }).click();

export const typeText = text => page =>
  page.getByRole('textbox').last().fill(text);
