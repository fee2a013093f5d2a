import { foldText } from '@ffm/models';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../http/api-error';

// Argon2id, the library's default variant, at the cost that OWASP's Password Storage Cheat Sheet gives.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// The general list is short of what Brazilians choose, and of this product's own words.
const LOCAL_FAVOURITES =
  /^(senha|minhasenha|novasenha|mudar|trocar|admin|acesso|brasil|franquia|franchise|corinthians|flamengo|palmeiras|saopaulo)[\d@#!.*_-]*$/;

function isGuessable(password: string, email: string): boolean {
  const folded = foldText(password);
  return (
    dictionary['passwords-common'].includes(folded) ||
    LOCAL_FAVOURITES.test(folded) ||
    /^(.{1,3})\1+$/su.test(password) ||
    [email, email.split('@')[0]].includes(folded)
  );
}

export async function hashNewPassword(password: string, email: string): Promise<string> {
  if (isGuessable(password, email)) throw new ApiError('password_too_common');
  return hash(password, COST);
}

/** With no account it does the same work, so that the time taken does not tell which addresses have one. */
export async function isPasswordOf(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password, COST);
  return false;
}
