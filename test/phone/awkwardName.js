/** A name that a URL, a command line or a notification would each read as syntax. */
exports.AWKWARD = `-Été 100%20 #1? a:b|c "d" 'e' <b>&[f] 🎬`;
