// @types/qrcode references Node's types, which would let Node-only globals pass the type check.
declare module 'qrcode' {
  export function create(
    text: string,
    options: { errorCorrectionLevel: 'L' | 'M' | 'Q' | 'H'; maskPattern: number },
  ): { modules: { size: number } };
}
