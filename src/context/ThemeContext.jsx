import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {useStore} from 'zustand';
import {darkTheme, lightTheme} from '../css/theme.js';
import {useServices} from './ServicesContext.jsx';

const ThemeContext = createContext(lightTheme);

export const ThemeProvider = ({children}) => {
  const chosen = useStore(useServices().settings.state, (settings) => settings.theme);
  const system = useColorScheme();
  const theme = (chosen ?? system) === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => styles` into a hook. Each theme's sheet is built once. */
export const makeStyles = (build) => {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
};
