export const MAX_FAILURES_PER_CHALLENGE = 5;

const windowMinutes = 60;

// The limit per email and IP address is well below the limit per email, so that requests from
// one other IP address cannot lock the owner out.

export function getRequestLimits(config, { email, ipAddress }) {
  return [
    { key: `codeRequest:${email}:${ipAddress}`, maxCount: 10, windowMinutes },
    { key: `codeRequest:${email}`, maxCount: 40, windowMinutes },
    {
      key: `codeRequest:${ipAddress}`,
      maxCount: config.SIGN_IN_LIMIT_PER_IP_PER_HOUR,
      windowMinutes,
    },
  ];
}

export function getFailureLimits({ email, ipAddress }) {
  return [
    { key: `codeFailure:${email}:${ipAddress}`, maxCount: 15, windowMinutes },
    { key: `codeFailure:${email}`, maxCount: 60, windowMinutes },
  ];
}
