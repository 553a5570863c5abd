import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { UnavailablePage } from '@web/shell/UnavailablePage';
import { explain } from './errors';

/** Answers with one of the pages in web/. They show what is true now, so nothing keeps a copy. */
export const sendPage = (reply: FastifyReply, page: VNode, status = 200): FastifyReply =>
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .send(`<!doctype html>${render(page)}`);

/** The error handler of a page's route, since a customer must never be shown JSON. */
export const orElsePage =
  (badLink: () => VNode) =>
  (error: Error, request: FastifyRequest, reply: FastifyReply): void => {
    const { status } = explain(error, request);
    sendPage(reply, status < 500 ? badLink() : UnavailablePage(), status);
  };
