import { LIMITS } from '@/contracts/limits';

import { noticeResponded, numberLinkOpened } from './openings.slice';
import type { Watcher } from './watcher.types';

export const watchNoticeResponses: Watcher = ({ ports, dispatch, keep }) => {
  keep(ports.push.onResponse((response) => dispatch(noticeResponded(response))));
};

export const watchNumberLinks: Watcher = ({ ports, dispatch, keep }) => {
  keep(
    ports.device.onLink((link) => {
      const escaped = /^tel:(?:\/\/)?(.+)/i.exec(link)?.[1];
      if (!escaped) return;
      // Unlike decodeURIComponent, this does not throw on a stray percent sign.
      const number = new URLSearchParams(`number=${escaped.replaceAll('+', '%2B')}`).get('number');
      if (number && number.length <= LIMITS.dialledLength) dispatch(numberLinkOpened(number));
    }),
  );
};
