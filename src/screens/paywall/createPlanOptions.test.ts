import type { Product, ProductId } from '../../ports/purchases';
import { createPlanOptions } from './createPlanOptions';

function createProduct(id: ProductId, price: number): Product {
  return { id, price, displayPrice: `${price} €`, currencyCode: 'EUR' };
}

test('orders the plans yearly, monthly, lifetime, whatever the order of the store', () => {
  const options = createPlanOptions([
    createProduct('pro_lifetime', 40),
    createProduct('pro_monthly', 3),
    createProduct('pro_yearly', 15),
  ]);

  expect(options.map(({ title }) => title)).toEqual(['Yearly', 'Monthly', 'Lifetime']);
});

test('rounds the yearly saving down', () => {
  const [yearly] = createPlanOptions([createProduct('pro_monthly', 3), createProduct('pro_yearly', 12)]);

  expect(yearly?.savingLabel).toBe('Save 66%');
});

test('claims no saving when a year costs as much as 12 months', () => {
  const [yearly] = createPlanOptions([createProduct('pro_monthly', 1), createProduct('pro_yearly', 12)]);

  expect(yearly?.savingLabel).toBeNull();
});

test('claims no saving when the store lists no monthly plan', () => {
  const [yearly] = createPlanOptions([createProduct('pro_yearly', 12)]);

  expect(yearly?.savingLabel).toBeNull();
});
