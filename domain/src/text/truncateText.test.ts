import { truncateText } from './truncateText';

it('keeps an emoji that ends at maxLength', () => {
  expect(truncateText('Amen🙏🙏', 6)).toBe('Amen🙏');
});

it('drops an emoji that crosses maxLength', () => {
  expect(truncateText('Amen🙏', 5)).toBe('Amen');
});
