const SPOKEN_WITHIN_MS = 5000;

// react-native-web announces nothing, and a live region must exist before its text does.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
}
