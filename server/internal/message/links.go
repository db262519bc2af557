package message

import (
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/link"
)

// CheckLink screens one link by the current rules. Anyone may call it.
func (service *Service) CheckLink(typedURL string) (api.LinkCheck, error) {
	result, err := service.screener.Check(typedURL)
	if err != nil {
		return api.LinkCheck{}, apperror.NewForField(apperror.Invalid, "url", api.ErrorCodeURLInvalid, "url is not a web link")
	}
	return api.LinkCheck{URL: result.URL, Verdict: api.LinkVerdict(result.Verdict), Reason: convertReason(result.Reason)}, nil
}

// ScreenLinks returns the screened links of a text that has no mentions.
func (service *Service) ScreenLinks(text string) []api.Link {
	return buildLinks(service.screener.Scan(text), nil)
}

// buildLinks leaves out the spans that overlap a mention, whose text clients replace with a name.
func buildLinks(spans []link.Span, mentions []api.Mention) []api.Link {
	var links []api.Link
	for _, span := range spans {
		overlapsMention := slices.ContainsFunc(mentions, func(mention api.Mention) bool {
			return mention.Start < span.Start+span.Length && span.Start < mention.Start+mention.Length
		})
		if !overlapsMention {
			links = append(links, api.Link{
				Start:   span.Start,
				Length:  span.Length,
				URL:     span.URL,
				Verdict: api.LinkVerdict(span.Verdict),
				Reason:  convertReason(span.Reason),
			})
		}
	}
	return links
}

func convertReason(reason link.Reason) *api.LinkReason {
	if reason == "" {
		return nil
	}
	return new(api.LinkReason(reason))
}
