// Runs in the simulator's page. All panels share one form, so a field is required only by the
// buttons of its own panel.
for (const button of document.querySelectorAll('button[name=action]')) {
  button.addEventListener('click', () => {
    for (const field of button.form.querySelectorAll('input')) {
      field.required = button.closest('section').contains(field);
      // The app shows card numbers and collection codes in groups of four digits.
      if (field.required) field.value = field.value.replaceAll(/\s/g, '');
    }
  });
}
