import {createRequire} from 'node:module';

const pathOf = (weight) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-kr/${weight}/NotoSansKR_${weight}.ttf`,
  );

export const fontPaths = () => ({regular: pathOf('400Regular'), bold: pathOf('700Bold')});
