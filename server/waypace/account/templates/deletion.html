{% extends "web/base.html" %} {% block title %}Delete your account{% endblock %} {% block content %}
<h1 class="page-title">Delete your account</h1>
<section class="card">
  <h2>In the app</h2>
  <p class="muted">
    Open Account, then Settings, then Delete account, and enter your password. It takes effect at
    once.
  </p>
</section>
<section class="card">
  <h2>Without the app</h2>
  <p class="muted">
    Write to {{ operator.email }} from your account's address. We reply to that address to check
    that it is you, and then delete the account.
  </p>
  <a class="button" href="mailto:{{ operator.email }}?subject=Delete%20my%20Waypace%20account">Request deletion</a>
</section>
<section class="card">
  <h2>What is deleted</h2>
  <p class="muted">
    Your profile, workouts, routes and comments are hidden at once, and your links stop working.
    They are erased within 30 days, with your tracks, plans, files and everything else in the
    account. Emails that were already sent, such as messages to support, are not recalled.
  </p>
  <p class="muted">Deleting your account does not cancel a subscription. Cancel it in your app store.</p>
</section>
{% include "account/operator.html" %} {% endblock %}
