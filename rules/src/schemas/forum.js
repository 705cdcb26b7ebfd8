import { z } from 'zod';
import { id, requiredText } from './fields.js';

export const threadSchema = z.object({ id: id.optional(), title: requiredText('a topic', 200) });

export const replySchema = z.object({ id: id.optional(), text: requiredText('a reply', 2000) });
