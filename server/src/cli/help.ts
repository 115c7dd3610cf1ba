export const HELP = `Business Video Voicemail: the API, the videos and the web app in one process.

Usage
  voicemail                 Serve, with Google sign-in (needs GOOGLE_CLIENT_IDS)
  voicemail --local         Serve this machine only, with test users and purchases
  voicemail --lan           Like --local, and a phone on this network can pair
  voicemail plan <company> <single|tree> [--ends YYYY-MM-DD]
                            Set a company's plan, by its link or slug. It renews
                            monthly, or runs through the given day (UTC).
  voicemail plan <company> --end-now
                            End its plan at once, which shuts its mailbox
  voicemail companies       List the companies, with their plans and disk use
  voicemail reports         List what users have reported, newest first
  voicemail suspend <account>, voicemail unsuspend <account>
                            Shut an account out, or let it back in. An account is
                            a user's id, or the link of the company that they own.
  voicemail erase <account> Erase a suspended account, for good
  voicemail backup <folder> Copy everything into a new folder
  voicemail restore <folder>
                            Load a backup into an empty database and storage
  voicemail --help

The commands work beside a running server. Give them the server's settings.

Settings, from the environment
  PORT, HOST                Where to listen (8080, 127.0.0.1)
  DATA_DIR                  The database, the videos and scratch space (./data)
  PUBLIC_URL                The address in links that people share
  TRUSTED_PROXIES           Addresses whose X-Forwarded-* headers count
  GOOGLE_CLIENT_IDS         OAuth client ids, the web client's first
  OPERATOR_CONTACT          The email address that a business asks for a plan
  TEST_PURCHASES            true lets anyone take a plan for free, for a pilot
  SINGLE_BOX_PRICE, TREE_BOX_PRICE
                            The prices that Plan shows, such as "$19 a month"
  TERMS_URL, PRIVACY_URL    Pages that Welcome and Settings link to
  SMTP_URL, MAIL_FROM, MAIL_DELAY_SECONDS
                            Mail about a message that stays unread this long (60)
  DAILY_MESSAGES, DAILY_THREADS, DAILY_UPLOAD_GIB, DAILY_LINKS
                            What one account may use in a day (1000, 100, 20, 10)
  DATABASE_URL              PostgreSQL, in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                            S3-compatible storage, in place of the disk
  IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS
                            Let links open the installed phone app
  FFMPEG_PATH, FFPROBE_PATH, FFMPEG_TIMEOUT_SECONDS
                            The video tools (from PATH), and their limit (1800)
  REQUESTS_PER_MINUTE       For each account, or address before sign-in (20000)
  STALL_TIMEOUT_SECONDS     Drop a transfer that is silent this long (60)
  WEB_DIR                   A web build to serve in place of the packaged one
  SAMPLE_CLIP               A clip for people with no camera, in local mode
  LOG_LEVEL                 debug, info, warn, error or silent (info)`;
