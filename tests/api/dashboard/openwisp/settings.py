"""A one-process OpenWISP for tests: no Redis, no worker, and nothing that calls out."""

import os

WORK = os.environ["OPENWISP_WORK_DIR"]

SECRET_KEY = "only-for-tests"
ALLOWED_HOSTS = ["127.0.0.1"]
ROOT_URLCONF = "urls"
AUTH_USER_MODEL = "openwisp_users.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
SITE_ID = 1
TIME_ZONE = "Europe/Rome"
STATIC_URL = "/static/"
MEDIA_ROOT = f"{WORK}/media"
PRIVATE_STORAGE_ROOT = f"{WORK}/private"
EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"

DATABASES = {
    "default": {
        "ENGINE": "openwisp_utils.db.backends.spatialite",
        "NAME": f"{WORK}/openwisp.db",
        "OPTIONS": {"timeout": 30, "transaction_mode": "IMMEDIATE", "init_command": "PRAGMA synchronous=OFF"},
    }
}
TIMESERIES_DATABASE = {
    "BACKEND": "openwisp_monitoring.db.backends.influxdb",
    "HOST": "127.0.0.1",
    "PORT": os.environ["INFLUX_PORT"],
    "NAME": "openwisp",
    "USER": "openwisp",
    "PASSWORD": "openwisp",
}
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "OPTIONS": {"MAX_ENTRIES": 50000}}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

# The stock limit is 20 a day. The last test uses this one up.
OPENWISP_USERS_AUTH_THROTTLE_RATE = "200/day"
OPENWISP_MONITORING_AUTO_PING = False
OPENWISP_MONITORING_MAC_VENDOR_DETECTION = False

INSTALLED_APPS = [
    *(f"django.contrib.{app}" for app in "auth contenttypes sessions messages staticfiles gis sites".split()),
    *"allauth allauth.account allauth.socialaccount django_extensions django_filters".split(),
    *(f"openwisp_controller.{app}" for app in "config connection pki geo".split()),
    *"openwisp_users openwisp_ipam".split(),
    *(f"openwisp_monitoring.{app}" for app in "monitoring device check".split()),
    *"nested_admin openwisp_notifications openwisp_utils.admin_theme admin_auto_filters".split(),
    *"django.contrib.admin django.forms sortedm2m reversion leaflet flat_json_widget import_export".split(),
    *"rest_framework rest_framework.authtoken rest_framework_gis drf_yasg channels".split(),
]
EXTENDED_APPS = ["django_x509", "django_loci"]

MIDDLEWARE = [
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "allauth.account.middleware.AccountMiddleware",
]
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "OPTIONS": {
            "loaders": ["django.template.loaders.app_directories.Loader", "openwisp_utils.loaders.DependencyLoader"],
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
                "openwisp_utils.admin_theme.context_processor.menu_groups",
            ],
        },
    }
]
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "ERROR"},
}
