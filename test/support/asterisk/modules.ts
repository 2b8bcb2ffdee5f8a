const MODULES = {
  app: `confbridge dial echo exec originate playback playtones read readexten senddtmf softhangup stack verbose
    voicemail while`,
  bridge: 'builtin_features holding simple softmix',
  chan: 'pjsip',
  codec: 'alaw gsm opus_open_source resample ulaw',
  format: 'gsm pcm sln wav',
  func: `callerid channel curl cut db devstate dialplan global groupcount hangupcause json logic math md5
    pjsip_aor pjsip_contact pjsip_endpoint strings timeout uri uuid`,
  pbx: 'config',
  res: `clioriginate curl format_attr_opus http_websocket pjproject pjsip rtp_asterisk srtp timing_timerfd
    sorcery_astdb sorcery_config sorcery_memory`,
  res_pjsip: `authenticator_digest caller_id dialog_info_body_generator dtmf_info endpoint_identifier_ip
    endpoint_identifier_user exten_state header_funcs logger mwi mwi_body_generator nat outbound_publish pubsub refer
    registrar rfc3326 sdp_rtp session transport_websocket`,
};

export const modulesConf = [
  '[modules]',
  'autoload = no',
  ...Object.entries(MODULES).flatMap(([kind, names]) =>
    names.split(/\s+/).map((name) => `load = ${kind}_${name}.so`),
  ),
].join('\n');
