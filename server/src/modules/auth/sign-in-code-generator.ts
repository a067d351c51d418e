import { randomInt } from 'node:crypto';

export abstract class SignInCodeGenerator {
  abstract generateCode(email: string): string;
}

export class RandomSignInCodeGenerator implements SignInCodeGenerator {
  generateCode(): string {
    return String(randomInt(1_000_000)).padStart(6, '0');
  }
}
