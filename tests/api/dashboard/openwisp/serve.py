"""Makes a new OpenWISP with a few organizations and users, none a superuser, and serves it on loopback."""

import os
from threading import Thread

import django
from celery import Celery
from django.core.management import call_command

os.environ["DJANGO_SETTINGS_MODULE"] = "settings"
tasks = Celery("openwisp")
tasks.config_from_object("django.conf:settings", namespace="CELERY")
tasks.set_default()
django.setup()
call_command("migrate", verbosity=0, skip_checks=True)

from django.contrib.auth.models import Group
from openwisp_controller.config.models import OrganizationConfigSettings
from openwisp_controller.connection.models import Credentials
from openwisp_controller.connection.tasks import update_config
from openwisp_users.models import Organization, OrganizationUser, User

# This task sleeps for two seconds per device, so it runs beside the request, as it would under a worker.
update_config.delay = lambda *args: Thread(target=update_config, args=args, daemon=True).start()


def add_organization(name):
    organization = Organization.objects.create(name=name, slug=name.lower().replace(" ", "-"))
    OrganizationConfigSettings.objects.update_or_create(
        organization=organization, defaults={"shared_secret": f"{organization.slug}-secret"}
    )
    return organization


def add_user(name, organizations, manager=True, operator=True, staff=True):
    user = User.objects.create_user(name, f"{name}@example.com", "dashboard-demo", is_staff=staff)
    if operator:
        user.groups.add(Group.objects.get(name="Operator"))
    for organization in organizations:
        OrganizationUser.objects.create(user=user, organization=organization, is_admin=manager)


cafe, books = add_organization("Harbour Cafe"), add_organization("Hill Street Books")
add_organization("Another Customer")
add_user("manager", [cafe, books])
add_user("member", [cafe], manager=False)
add_user("ungrouped", [cafe], operator=False)
add_user("not-staff", [cafe], staff=False)
# No device has a management address, so these are never used to connect.
Credentials.objects.create(
    name="ssh",
    organization=books,
    connector="openwisp_controller.connection.connectors.ssh.Ssh",
    params={"username": "root", "password": "unused", "port": 22},
    auto_add=True,
)

call_command("runserver", f"127.0.0.1:{os.environ['OPENWISP_PORT']}", use_reloader=False, skip_checks=True)
