import { config } from 'zod';

// zod would compile schemas with `new Function`, which the content policy forbids.
config({ jitless: true });
