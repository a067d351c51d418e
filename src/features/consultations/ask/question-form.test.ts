import { questionFormSchema } from './question-form';

it('joins the lines of a pasted title', () => {
  expect(questionFormSchema.shape.title.parse('Is grass\n safe?\n')).toBe('Is grass safe?');
});
