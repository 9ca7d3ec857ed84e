import { createEmailIdentifier } from './username.rules';

it.each([
  [' Demo.Student ', 'demo.student@students.example.com'],
  ['demo student!', 'demostudent@students.example.com'],
  ['demo@example.com', 'demo+example.com@students.example.com'],
])('maps username "%s" to %s', (username, email) => {
  expect(createEmailIdentifier(username, 'students.example.com')).toBe(email);
});
