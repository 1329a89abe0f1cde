"""Every background job. Handlers are named by path, so that the scheduler imports none of them."""

from datetime import timedelta

from waypace.kit.jobs.job import Job

SEND_MAIL_JOB = Job("waypace.mail.tasks:send_queued_mail", timedelta(seconds=30))
LIVE_TIMEOUT_JOB = Job("waypace.live.tasks:apply_live_session_timeouts", timedelta(seconds=30))
PURGE_ACCOUNTS_JOB = Job("waypace.account.tasks:purge_deleted_accounts", timedelta(hours=1))
PROCESS_IMPORTS_JOB = Job("waypace.imports.tasks:process_imports", is_bulk=True)
BUILD_EXPORT_JOB = Job("waypace.exports.tasks:build_account_export", is_bulk=True)

JOBS = (
    SEND_MAIL_JOB,
    LIVE_TIMEOUT_JOB,
    PURGE_ACCOUNTS_JOB,
    PROCESS_IMPORTS_JOB,
    BUILD_EXPORT_JOB,
    Job("waypace.account.tasks:delete_expired_credentials", timedelta(hours=1)),
    Job("waypace.exports.maintenance:maintain_exports", timedelta(minutes=1)),
    Job("waypace.imports.maintenance:restart_imports", timedelta(minutes=1)),
    Job("waypace.imports.maintenance:clean_up_imports", timedelta(hours=1)),
    Job("waypace.photos.tasks:delete_removed_photo_files", timedelta(minutes=1)),
    Job("waypace.plans.tasks:advance_due_plans", timedelta(minutes=5)),
    Job("waypace.routes.tasks:describe_redacted_routes", timedelta(minutes=1)),
)
