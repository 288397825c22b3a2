import { create } from 'zustand';

// react-native-web's own fontScale is always 1, so this measures a letter.
const letter = document.body.appendChild(document.createElement('div'));
letter.style.cssText = 'position:fixed;width:1rem';
const measure = () => letter.offsetWidth / 16;

export const useTextScale = create(measure);
new ResizeObserver(() => useTextScale.setState(measure())).observe(letter);
