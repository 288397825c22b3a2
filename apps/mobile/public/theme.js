// Runs before the first paint, so that a chosen theme never starts with a flash of the other.
document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'system';
