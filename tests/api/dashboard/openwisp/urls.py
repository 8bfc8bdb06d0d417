from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    # Alerts link to the admin site, and that link is all that names their device.
    path("admin/", admin.site.urls),
    path("", include("openwisp_controller.urls")),
    path("", include("openwisp_monitoring.urls")),
    path("api/v1/", include(("openwisp_users.api.urls", "users"), namespace="users")),
]
