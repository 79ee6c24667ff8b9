import { execFileSync } from 'node:child_process';

test('no colour class doubles as a border width on phones', () => {
  // NativeWind picks its preset by this variable, as it does under Metro.
  const env = { ...process.env, NATIVEWIND_OS: 'ios' };
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli')], { env, stdio: 'pipe' });
  const rules = css.toString().match(/\.border-[a-z]+ \{[^}]*\}/gi)!;
  const classesSetting = (property: string) =>
    rules.filter((rule) => rule.includes(property)).map((rule) => rule.split(' ')[0]);
  const colours = classesSetting('border-color');
  expect(colours).toContain('.border-hairline');
  expect(classesSetting('border-width').filter((name) => colours.includes(name))).toEqual([]);
});
