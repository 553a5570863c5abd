/** One route of the API. The server, the app and the OpenAPI description all read it from here. */
import * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  route: `${Method} /${string}`;
  summary: string;
  /** The query of a GET, otherwise the JSON body. Defaults belong to the operation, never to this schema. */
  input: z.ZodType<object, object>;
  answer: z.ZodType;
  /** 200 if left out. */
  status?: 201 | 202 | 204;
}

export type Endpoints = Record<string, Endpoint>;

export const noInput: z.ZodType<object, object> = z.object({});
export const noAnswer = z.null();

type ParamNames<Route> = Route extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
type PathParams<E extends Endpoint> = Record<ParamNames<E['route']>, string>;

/** What a caller gives: the path's parameters and the input in one object. */
export type ArgsOf<E extends Endpoint> = z.input<E['input']> & PathParams<E>;
/** The same after validation. */
export type InputOf<E extends Endpoint> = z.output<E['input']> & PathParams<E>;
export type AnswerOf<E extends Endpoint> = z.output<E['answer']>;

export function splitRoute({ route }: Pick<Endpoint, 'route'>): {
  method: Method;
  path: string;
  params: string[];
} {
  const [method, path] = route.split(' ');
  return { method: method as Method, path, params: [...path.matchAll(/:(\w+)/g)].map(([, name]) => name) };
}

/** Takes the path's parameters out of `args` and puts them into the address. */
export function toRequest(endpoint: Endpoint, args: object): { method: Method; url: string; input: object } {
  const { method, path } = splitRoute(endpoint);
  const input: Record<string, unknown> = { ...args };
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(input[name]));
    delete input[name];
    return value;
  });
  return { method, url, input };
}
