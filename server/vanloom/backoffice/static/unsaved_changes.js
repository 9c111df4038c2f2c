const priceForm = document.querySelector('#price-form');
const confirmLeaving = (event) => event.preventDefault();

priceForm.addEventListener('input', () => window.addEventListener('beforeunload', confirmLeaving));
priceForm.addEventListener('submit', () =>
  window.removeEventListener('beforeunload', confirmLeaving),
);
