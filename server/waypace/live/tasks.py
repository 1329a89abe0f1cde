# SLOT: the feature owner replaces this file.
from waypace.jobs.job import Job

JOBS: tuple[Job, ...] = ()
