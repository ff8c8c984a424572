{# Paths from Feather Icons, copyright Cole Bemis, under the MIT License. #}
{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
{%- match name -%}
{%- when "alert" -%}<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>
{%- when "arrow-up-right" -%}<path d="M7 17L17 7M7 7h10v10"/>
{%- when "calendar" -%}<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M16 2v4M8 2v4M3 10h18"/>
{%- when "check" -%}<path d="M20 6L9 17l-5-5"/>
{%- when "check-circle" -%}<path d="M22 11.08V12a10 10 0 1 1-5.93-9.14M22 4L12 14.01l-3-3"/>
{%- when "chevron-left" -%}<path d="M15 18l-6-6 6-6"/>
{%- when "chevron-right" -%}<path d="M9 18l6-6-6-6"/>
{%- when "clock" -%}<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>
{%- when "copy" -%}<rect x="9" y="9" width="13" height="13" rx="2"/><path d="M5 15H4a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2h9a2 2 0 0 1 2 2v1"/>
{%- when "download" -%}<path d="M21 15v4a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-4M7 10l5 5 5-5M12 15V3"/>
{%- when "edit" -%}<path d="M12 20h9M16.5 3.5a2.121 2.121 0 0 1 3 3L7 19l-4 1 1-4L16.5 3.5z"/>
{%- when "file" -%}<path d="M14 2H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V8zM14 2v6h6M16 13H8M16 17H8M10 9H8"/>
{%- when "link" -%}<path d="M10 13a5 5 0 0 0 7.54.54l3-3a5 5 0 0 0-7.07-7.07l-1.72 1.71M14 11a5 5 0 0 0-7.54-.54l-3 3a5 5 0 0 0 7.07 7.07l1.71-1.71"/>
{%- when "mail" -%}<rect x="2" y="4" width="20" height="16" rx="2"/><path d="M22 6l-10 7L2 6"/>
{%- when "message" -%}<path d="M21 15a2 2 0 0 1-2 2H7l-4 4V5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2z"/>
{%- when "search" -%}<circle cx="11" cy="11" r="8"/><path d="M21 21l-4.35-4.35"/>
{%- when "shield" -%}<path d="M12 22s8-4 8-10V5l-8-3-8 3v7c0 6 8 10 8 10z"/>
{%- when "slash" -%}<circle cx="12" cy="12" r="10"/><path d="M4.93 4.93l14.14 14.14"/>
{%- when "x-circle" -%}<circle cx="12" cy="12" r="10"/><path d="M15 9l-6 6M9 9l6 6"/>
{%- else -%}<circle cx="12" cy="12" r="10"/><path d="M12 16v-4M12 8h.01"/>
{%- endmatch -%}
</svg>
{%- endmacro %}
