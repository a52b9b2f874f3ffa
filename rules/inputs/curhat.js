import { z } from "zod";
import { id, text } from "./fields.js";

export const messageInput = z.object({ text: text(2000) });

export const threadInput = z.object({ topic: text(120), ...messageInput.shape });

export const auditInput = z.object({ studentId: id, reason: text(300, 10) });
